/** A labelled action that a banner, toast, dialog or empty state renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}
