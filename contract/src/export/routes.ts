import { fileReply, type RouteTable } from '../route';

export const exportRoutes = {
  'GET /export': {
    summary: "All of the member's data, as a zip of CSV files and one JSON file",
    // Withdrawing a consent does not take away the right to one's own data.
    access: 'verified',
    download: { type: 'application/zip', name: 'credit-score-finance.zip' },
    reply: fileReply,
  },
} satisfies RouteTable;
