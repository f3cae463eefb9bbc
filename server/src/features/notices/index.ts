import type { Notice } from '@csf/contract/notices/schemas';
import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { takeFormat1Summary } from '../../platform/members/format';
import { dismissNotice, markRead } from './dismiss';
import { listNotices, saveNotice } from './repository';
import { addNotice } from './service';
import { noticesSummary } from './summary';
import { notices } from './tables';

export const noticesFeature = defineFeature({
  routes: {
    'GET /notices': ({ context, member }, { query }) => listNotices(context, member, query),
    'PUT /notices/read': (call, { body }) => markRead(call, body.targetId),
    'DELETE /notices/:id': (call, { params }) => dismissNotice(call, params.id),
  },
  summaries: [noticesSummary],
  async upgradeFromFormat1(_context, tx, member) {
    const kept = await takeFormat1Summary<Notice[]>(tx, member, 'notices');
    for (const notice of kept ?? []) await saveNotice(tx, member, notice);
  },
  onDamageFound: (context, tx, member) =>
    addNotice(context, tx, member, {
      kind: 'record_damaged',
      targetId: member.vault.stableId('record_damaged', 'any'),
    }),
  exports: [
    {
      name: 'notices',
      tables: [notices],
      rows: (call) => everyPage(call, (query) => listNotices(call.context, call.member, query)),
    },
  ],
});
