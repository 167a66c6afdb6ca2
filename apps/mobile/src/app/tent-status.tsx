export { TentStatusSheet as default } from '../features/tent-status/tent-status-sheet';
