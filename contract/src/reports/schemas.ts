import { z } from 'zod';
import { snapshot } from '../credit/schemas';
import { MESSAGE_LIMIT } from '../inquiries/message';
import { writtenText } from '../inquiries/schemas';
import { LANGUAGES } from '../language';
import { id, instant } from '../route';
import { REPORT_LIMITS } from './limits';

const reportStatus = z.enum(['requested', 'drafting', 'published']);
export type ReportStatus = z.output<typeof reportStatus>;

const effect = z.enum(['+', '-']);

const reportFactor = z.object({ name: z.string(), effect, text: z.string() });
export type ReportFactor = z.output<typeof reportFactor>;

const reportContent = z.object({
  factors: z.array(reportFactor),
  tips: z.array(z.string()),
  agentNote: z.string().nullable(),
});
export type ReportContent = z.output<typeof reportContent>;

/** The score check that a report speaks of. */
export const reportBasis = snapshot.pick({
  score: true,
  grade: true,
  bureau: true,
  fetchedAt: true,
});
export type ReportBasis = z.output<typeof reportBasis>;

/** For its member, a report has no content until it is published. */
export const report = reportContent.extend({
  id,
  userId: id,
  status: reportStatus,
  /** Null when the bureau had no score for the member at the time of asking. */
  basis: reportBasis.nullable(),
  createdAt: instant,
  publishedAt: instant.nullable(),
});
export type Report = z.output<typeof report>;

/** Rises with each save. A write names the one that it started from, and fails if there is a newer. */
export const revision = z.int32().min(0);

/** A report as agents see it. */
export const reportDraft = report.extend({
  revision,
  /** The language in which the member asked, and in which to write. */
  language: z.enum(LANGUAGES),
});
export type ReportDraft = z.output<typeof reportDraft>;

export const reportRequest = reportDraft.pick({
  id: true,
  userId: true,
  status: true,
  createdAt: true,
  publishedAt: true,
});
export type ReportRequest = z.output<typeof reportRequest>;

const factorName = writtenText(REPORT_LIMITS.factorName, 'report_name_too_long').min(
  1,
  'message_empty',
);
const paragraph = writtenText(REPORT_LIMITS.paragraph, 'report_text_too_long').min(
  1,
  'message_empty',
);

export const reportContentInput = z.object({
  factors: z
    .array(z.object({ name: factorName, effect, text: paragraph }))
    .min(1, 'report_needs_factor')
    .max(REPORT_LIMITS.factors),
  tips: z.array(paragraph).min(1, 'report_needs_tip').max(REPORT_LIMITS.tips),
  agentNote: writtenText(MESSAGE_LIMIT, 'message_too_long').nullable(),
});
