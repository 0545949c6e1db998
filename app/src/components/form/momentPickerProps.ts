export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, in no time zone. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}
