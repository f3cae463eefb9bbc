import { z } from 'zod';
import { bureauName } from '../bureau/factors';
import { personInPath } from '../control/people';
import type { SandboxPart } from '../core/part';
import { Refusal } from '../core/refusal';
import type { World } from '../core/world';
import { readDocument } from '../records/document';
import { decide } from './decide';
import { RAISING_PEOPLE } from './people';
import { raisingPolicy, setPolicy } from './policy';
import { findSubmission, saveSubmission, submissionsAt, type Submission } from './submissions';
import { raisingTraits } from './traits';

const submissionParams = z.object({ id: z.string().min(1).max(100) });
const bureauQuery = z.object({ bureau: bureauName.optional() });
const delivery = z.object({
  ci: z.string().max(100),
  bureau: bureauName,
  document: z.string().max(100_000),
});

function stateOf(world: World, { id, decision }: Submission): object {
  const isDecided = new Date(decision.decided_at) <= world.clock.now();
  return isDecided ? { id, state: 'decided', ...decision } : { id, state: 'reviewing' };
}

function receive(world: World, id: string, sent: z.output<typeof delivery>): Submission {
  const known = findSubmission(world, id);
  if (known && known.ci !== sent.ci) {
    throw new Refusal(409, 'id_taken', "This id is another person's submission");
  }
  if (known) return { ...known.submission, deliveries: known.submission.deliveries + 1 };

  const person = world.people.requireByCi(sent.ci);
  const record = readDocument(sent.document);
  if (record?.ci !== sent.ci) {
    throw new Refusal(422, 'bad_document', "The document is not an issuer's record of this person");
  }
  const decision = decide(world, person, record, sent.bureau);
  return { id, bureau: sent.bureau, kind: record.kind, deliveries: 1, decision };
}

export const bureauRaisingPart: SandboxPart = {
  provider: 'bureau',
  traits: { raising: raisingTraits },
  people: Object.values(RAISING_PEOPLE),

  routes(app, world) {
    app.put('/v1/submissions/:id', (request) => {
      const sent = delivery.parse(request.body);
      const submission = receive(world, submissionParams.parse(request.params).id, sent);
      saveSubmission(world, sent.ci, submission);
      return stateOf(world, submission);
    });

    app.get('/v1/submissions/:id', (request) => {
      const known = findSubmission(world, submissionParams.parse(request.params).id);
      const { bureau } = bureauQuery.parse(request.query);
      const isElsewhere = bureau && (known?.submission.bureau ?? bureau) !== bureau;
      if (!known || isElsewhere)
        throw new Refusal(404, 'unknown_submission', 'No submission has this id');
      return stateOf(world, known.submission);
    });
  },

  control(app, world) {
    app.put('/raising', (request) => {
      const policy = raisingPolicy.parse(request.body);
      setPolicy(world, policy);
      return policy;
    });

    app.get('/people/:phone/submissions', (request) => {
      const person = personInPath(world, request);
      const { bureau } = bureauQuery.parse(request.query);
      const lists = (bureau ? [bureau] : bureauName.options).map((each) =>
        submissionsAt(world, person.ci, each),
      );
      return { items: lists.find((list) => list.length > 0) ?? [] };
    });
  },
};
