// A thread inherits no TypeScript loader from the tests or from tsx. The bundle never uses this.
import { register } from 'tsx/esm/api';

register();

export default async function runFromSource({ source, input }) {
  const { default: handle } = await import(source);
  return handle(input);
}
