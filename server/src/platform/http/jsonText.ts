/** An answer that the database has already written as JSON. */
export class JsonText {
  constructor(readonly text: string) {}
}

export const toJsonText = (answer: unknown): string =>
  answer instanceof JsonText ? answer.text : JSON.stringify(answer ?? null);
