import type { InquiryThread } from '@csf/contract/inquiries/schemas';
import type { ReportDraft } from '@csf/contract/reports/schemas';
import type { Page } from '@csf/contract/route';
import { NOW } from './fixtures';

export function onePage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function aThread(changes: Partial<InquiryThread> = {}): InquiryThread {
  return {
    id: 'inquiry-1',
    userId: 'member-1',
    category: 'credit',
    body: 'Why did my score fall?',
    status: 'open',
    createdAt: NOW,
    replies: [],
    ...changes,
  };
}

export function aReport(changes: Partial<ReportDraft> = {}): ReportDraft {
  return {
    id: 'report-1',
    userId: 'member-1',
    status: 'requested',
    revision: 0,
    language: 'en',
    basis: { score: 684, grade: 6, bureau: 'KCB', fetchedAt: NOW },
    factors: [{ name: 'Card use', effect: '-', text: 'You use 70% of your limit.' }],
    tips: ['Pay the bill early.', 'Send your records.'],
    agentNote: null,
    createdAt: NOW,
    publishedAt: null,
    ...changes,
  };
}
