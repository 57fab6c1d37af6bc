/** An answer that the database has already written as JSON. */
export class JsonText {
  constructor(readonly text: string) {}
}

export const toJsonText = (answer: unknown): string =>
  answer instanceof JsonText ? answer.text : JSON.stringify(answer ?? null);

/** Takes the items as JSON. */
export const jsonList = (items: (string | null)[]): JsonText => new JsonText(`[${items.join()}]`);
