export { TimeControlScreen as default } from '../features/time-control/TimeControlScreen';
