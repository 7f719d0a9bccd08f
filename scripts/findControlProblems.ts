/** Runs in the page. Lists visible controls without a name or with a target below 44 pt. */
export function findControlProblems(): string[] {
  const minTargetSize = 43.5;
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=radio], [role=switch], input, textarea',
  );
  return Array.from(controls).flatMap(control => {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel || control.innerText;
    if (width === 0 || control.closest('[aria-hidden=true]')) {
      return [];
    }
    if (!name) {
      return [`Control without a name: ${control.outerHTML.slice(0, 120)}`];
    }
    return Math.min(width, height) < minTargetSize
      ? [`Target of "${name}" is ${width} × ${height}`]
      : [];
  });
}
