import { z } from 'zod';
import { personInPath } from '../control/people';
import type { SandboxPart } from '../core/part';
import { Refusal } from '../core/refusal';
import { today } from '../core/world';
import { bureauName } from './factors';
import { reportOf } from './report';
import { assess, MAX_SCORE } from './score';

const bureau = bureauName.default('KCB');
const inquiry = z.object({ ci: z.string().max(100), bureau });
const scoreChange = z.object({
  score: z.int().min(1).max(MAX_SCORE),
  bureau: bureauName.optional(),
});

export const bureauPart: SandboxPart = {
  provider: 'bureau',

  routes(app, world) {
    app.post('/v1/soft-inquiries', (request) => {
      const asked = inquiry.parse(request.body);
      const person = world.people.requireByCi(asked.ci);
      return reportOf(world, person, asked.bureau);
    });
  },

  control(app, world) {
    app.get('/people/:phone/score', (request) => {
      const person = personInPath(world, request);
      return assess(world, person, z.object({ bureau }).parse(request.query).bureau);
    });

    app.put('/people/:phone/score', (request) => {
      const person = personInPath(world, request);
      const wanted = scoreChange.parse(request.body);
      const { score } = assess(world, person, wanted.bureau);
      if (score === null) throw new Refusal(409, 'unscored', 'This person has no score to change');
      const shift = { day: today(world), points: wanted.score - score, bureau: wanted.bureau };
      const scoreShifts = [...person.scoreShifts, shift];
      return assess(world, world.people.change(person.phone, { scoreShifts }), wanted.bureau);
    });
  },
};
