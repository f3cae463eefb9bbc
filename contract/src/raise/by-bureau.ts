import { inItemOrder, type RaiseItem } from './items';
import { isRequestOpen } from './outcomes';
import type { BureauStanding, RaiseRequest } from './schemas';
import { helpfulItems } from './standing';

/** The request once for each of its bureaus, as if it had gone there alone. */
export function atEachBureau(request: RaiseRequest): RaiseRequest[] {
  return request.bureaus.map((own) => {
    const { bureau, ...result } = own;
    const items = result.progress.map(({ item }) => item);
    return {
      ...request,
      ...result,
      items,
      consent: { ...request.consent, bureau },
      bureaus: [own],
    };
  });
}

/** The one to show first: the main bureau's, unless that has ended with nothing and another counted. */
export function mostTelling(request: RaiseRequest): RaiseRequest {
  const all = atEachBureau(request);
  const [main = request] = all;
  if (isRequestOpen(main.status)) return main;
  const hasCounted = ({ status, progress }: RaiseRequest): boolean =>
    status === 'applied' && progress.some((item) => item.status === 'applied');
  return all.find(hasCounted) ?? main;
}

export function helpfulAnywhere(bureaus: readonly BureauStanding[]): RaiseItem[] {
  return inItemOrder(bureaus.flatMap(({ items }) => helpfulItems(items)));
}
