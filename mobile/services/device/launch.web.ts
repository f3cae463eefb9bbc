export function onFirstScreen(): void {}
