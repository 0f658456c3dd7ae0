export { GameDetailScreen as default } from '../../../features/game-detail/GameDetailScreen';
