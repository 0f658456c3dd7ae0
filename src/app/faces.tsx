export { FacePickerScreen as default } from '../features/settings/faces/FacePickerScreen';
