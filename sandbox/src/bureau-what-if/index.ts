import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { decide } from '../bureau-raising/decide';
import { saveSubmission } from '../bureau-raising/submissions';
import { bureauName } from '../bureau/factors';
import { assess } from '../bureau/score';
import { personInPath } from '../control/people';
import type { SandboxPart } from '../core/part';
import { today } from '../core/world';
import { change, deedsIn, estimate, recordsIn } from './estimate';

const changes = z.array(change).min(1).max(30);
const question = z.object({
  ci: z.string().max(100),
  bureau: bureauName,
  scenarios: z.array(z.object({ changes })).max(30),
});

export const bureauWhatIfPart: SandboxPart = {
  provider: 'bureau',

  routes(app, world) {
    app.post('/v1/what-ifs', (request) => {
      const { ci, bureau, scenarios } = question.parse(request.body);
      const person = world.people.requireByCi(ci);
      return {
        bureau,
        estimates: scenarios.map((each) => estimate(world, person, bureau, each.changes)),
      };
    });
  },

  control(app, world) {
    app.post('/people/:phone/changes', (request) => {
      const before = personInPath(world, request);
      const made = z.object({ changes }).parse(request.body).changes;
      const deeds = [...(before.deeds ?? []), ...deedsIn(made, today(world))];
      const person = world.people.change(before.phone, { deeds });
      for (const bureau of bureauName.options) {
        for (const record of recordsIn(made, person, today(world))) {
          const decision = decide(world, person, record, bureau);
          saveSubmission(world, person.ci, {
            id: randomUUID(),
            bureau,
            kind: record.kind,
            deliveries: 1,
            decision,
          });
        }
      }
      return assess(world, person);
    });
  },
};
