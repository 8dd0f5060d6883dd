export { NewScoreSheet as default } from '@/src/components/new-score/NewScoreSheet';
