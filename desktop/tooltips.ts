/** Gives a control that shows only an icon its name as a tooltip. react-native-web passes no `title` on. */
export function showTooltips(): void {
  document.addEventListener('pointerover', ({ target, pointerType }) => {
    const control =
      pointerType === 'mouse' &&
      target instanceof Element &&
      target.closest<HTMLElement>('[role="button"], [role="switch"]');
    if (control && control.ariaLabel && !control.textContent) {
      control.title = control.ariaLabel;
    }
  });
}
