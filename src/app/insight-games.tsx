export { InsightGamesScreen as default } from '../features/insights/InsightGamesScreen';
