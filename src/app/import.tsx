export { PgnImportScreen as default } from '../features/pgn-import/PgnImportScreen';
