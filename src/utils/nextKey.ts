/** The props that make the keyboard's return key move on to another field. */
export function nextKey<Path>(
  form: {focus(path: Path): void},
  path: NoInfer<Path>,
) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.focus(path),
  } as const;
}
