import type { Screens } from '@/navigation/types';
import { AgentConsoleScreen } from './AgentConsoleScreen';
import { AgentInquiryScreen } from './AgentInquiryScreen';
import { AgentReportScreen } from './AgentReportScreen';

export const agentScreens = {
  AgentConsole: AgentConsoleScreen,
  AgentInquiry: AgentInquiryScreen,
  AgentReport: AgentReportScreen,
} satisfies Screens;
