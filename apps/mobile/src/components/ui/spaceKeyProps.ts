/** iOS and Android activate a focused control from the keyboard by themselves. */
export function getSpaceKeyProps(_onPress: () => void): object | undefined {
  return undefined;
}
