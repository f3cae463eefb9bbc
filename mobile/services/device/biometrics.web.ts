export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function checkBiometrics(): Promise<boolean> {
  return false;
}
