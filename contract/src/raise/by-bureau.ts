import { inItemOrder, type RaiseItem } from './items';
import { isRequestOpen } from './outcomes';
import type { BureauStanding, RaiseRequest } from './schemas';
import { helpfulItems } from './standing';

/** The request once for each of its bureaus, as if it had gone there alone. */
export function atEachBureau(request: RaiseRequest): RaiseRequest[] {
  const others = request.bureaus.slice(1).map(({ bureau, ...result }) => ({
    ...request,
    ...result,
    items: result.progress.map(({ item }) => item),
    consent: { ...request.consent, bureau },
  }));
  return [request, ...others];
}

/** The one to show first: the main bureau's, unless that has ended with nothing and another counted. */
export function mostTelling(request: RaiseRequest): RaiseRequest {
  if (isRequestOpen(request.status)) return request;
  const hasCounted = ({ status, progress }: RaiseRequest): boolean =>
    status === 'applied' && progress.some((item) => item.status === 'applied');
  return atEachBureau(request).find(hasCounted) ?? request;
}

export function helpfulAnywhere(bureaus: readonly BureauStanding[]): RaiseItem[] {
  return inItemOrder(bureaus.flatMap(({ items }) => helpfulItems(items)));
}
