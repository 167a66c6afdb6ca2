export { AlertEditorScreen as default } from '../features/alerts/alert-editor-screen';
