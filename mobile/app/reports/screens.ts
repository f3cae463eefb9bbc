import type { Screens } from '@/navigation/types';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportsScreens = {
  Report: ReportScreen,
  Reports: ReportsScreen,
} satisfies Screens;
