import { useState } from 'react';

interface TextBinding<Value> {
  value: Value;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface FormStatus {
  /** Stays the same object until the user enters something. */
  entered: object;
  /** Some new value came from the keyboard, and would take more than a tap to enter again. */
  typed: boolean;
  /** The user has tried to send it with a problem. */
  submitted: boolean;
  showProblems: () => void;
}

export interface Form<Values extends object> extends FormStatus {
  values: Values;
  set: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  /** The props of a text field. Its problem waits until the field is left, since "0." is on its way to "0.50". */
  text: <Name extends keyof Values>(name: Name, problem: string | undefined) => TextBinding<Values[Name]>;
}

type Flags<Values> = Partial<Record<keyof Values, boolean>>;

/** A field shows its value in `saved`, however that moves, until the user enters one. */
export function useForm<Values extends object>(saved: Values): Form<Values> {
  const [entered, setEntered] = useState<Partial<Values>>({});
  const values = { ...saved, ...entered };
  const [typedIn, setTypedIn] = useState<Flags<Values>>({});
  const [typing, setTyping] = useState<keyof Values>();
  const [submitted, setSubmitted] = useState(false);
  const changed = (Object.keys(values) as (keyof Values)[]).filter((name) => values[name] !== saved[name]);

  function enter(name: keyof Values, value: unknown, byKeyboard: boolean): void {
    setEntered((others) => ({ ...others, [name]: value }));
    setTypedIn((others) => ({ ...others, [name]: byKeyboard }));
    setTyping(byKeyboard ? name : undefined);
  }

  return {
    values,
    entered,
    submitted,
    typed: changed.some((name) => typedIn[name]),
    showProblems() {
      setSubmitted(true);
      setTyping(undefined);
    },
    set: (name, value) => enter(name, value, false),
    text: (name, problem) => ({
      value: values[name],
      error: name !== typing && (submitted || changed.includes(name)) ? problem : undefined,
      onChangeText: (text) => enter(name, text, true),
      onBlur: () => setTyping(undefined),
    }),
  };
}
