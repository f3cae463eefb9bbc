import 'styled-components/native';
import type { Theme } from './index';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
  export interface DefaultTheme extends Theme {}
}
