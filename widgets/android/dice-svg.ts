export function createDiceSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16" fill="${color}">
    <rect x="0.75" y="0.75" width="14.5" height="14.5" rx="3" fill="none" stroke="${color}" stroke-width="1.25"/>
    <circle cx="4.8" cy="4.8" r="1.15"/>
    <circle cx="11.2" cy="4.8" r="1.15"/>
    <circle cx="8" cy="8" r="1.15"/>
    <circle cx="4.8" cy="11.2" r="1.15"/>
    <circle cx="11.2" cy="11.2" r="1.15"/>
  </svg>`;
}
