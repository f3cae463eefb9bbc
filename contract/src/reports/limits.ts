/** With every part at its limit in Hangul, a report still fits one 64 KB request. */
export const REPORT_LIMITS = { factors: 10, tips: 10, factorName: 60, paragraph: 500 };
