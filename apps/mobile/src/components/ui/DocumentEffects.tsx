/** iOS and Android have no tab title, and their stack moves the focus by itself. */
export function DocumentEffects(_props: { title: string }): null {
  return null;
}
