import { defineFeature } from '../../platform/feature';
import { debtsSummary } from './summary';

export const debtsFeature = defineFeature({ summaries: [debtsSummary] });
