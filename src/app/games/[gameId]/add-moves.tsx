export { AddMovesScreen as default } from '../../../features/add-moves/AddMovesScreen';
