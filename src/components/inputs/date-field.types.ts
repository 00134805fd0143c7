import type { FieldProps } from './Field';

/** Every date is a calendar day, written YYYY-MM-DD. */
export interface DateFieldProps extends FieldProps {
  value: string;
  /** A browser reports an empty string while the date is incomplete. */
  onChange: (date: string) => void;
  min?: string;
}
