export { describePaceTarget as getPaceLabel } from '../../reports/coachingDescriptions';
