// The screenshot run shares this type, so the file imports nothing from the app.

interface StepTarget {
  role: 'button' | 'checkbox' | 'heading' | 'link' | 'switch' | 'tab' | 'textbox';
  /** A part of the accessible name. The first match is used. */
  name: string;
}

/** A user's action. `drag` moves sideways by `distance` points and holds, to show a swipe. */
export type ScenarioStep =
  | ({ action: 'press' | 'scrollTo' } & StepTarget)
  | ({ action: 'type'; text: string } & StepTarget)
  | ({ action: 'drag'; distance: number } & StepTarget)
  | { action: 'waitForText'; text: string };
