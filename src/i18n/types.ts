type ArabicPluralForms = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

/** The Arabic counterpart of English messages: the same keys, and all six forms of each plural. */
export type ArabicMessages<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string
    ? string
    : Messages[Key] extends { one: string; other: string }
      ? ArabicPluralForms
      : ArabicMessages<Messages[Key]>;
};

export type MessagePaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePaths<Messages[Key]>}`;
}[keyof Messages & string];
