export { PlayersScreen as default } from '../features/diary/players/PlayersScreen';
