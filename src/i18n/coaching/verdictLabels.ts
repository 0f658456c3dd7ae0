export { describeEvidence as getEvidenceLabel } from '../../reports/coachingDescriptions';
