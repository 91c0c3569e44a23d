export type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };
