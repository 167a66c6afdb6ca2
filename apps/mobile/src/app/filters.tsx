export { FiltersSheet as default } from '../features/filters/filters-sheet';
