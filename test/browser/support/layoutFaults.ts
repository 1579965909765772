// Both functions run inside the page.

/** Text that is cut off, anything beyond the window's sides, and controls too small for a thumb. */
export function layoutFaults() {
  const top =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = [...top.querySelectorAll<HTMLElement>('*')].filter(
    node =>
      node.checkVisibility({opacityProperty: true}) && !node.closest('svg'),
  );
  const scrollsSideways = node =>
    node &&
    (['auto', 'scroll'].includes(getComputedStyle(node).overflowX) ||
      scrollsSideways(node.parentElement));
  const isControl = node =>
    node.matches(
      'button, [role=button], [role=radio], [role=tab], [role=checkbox]',
    );
  const faults = [];

  for (const node of shown) {
    const box = node.getBoundingClientRect();
    const name = node.ariaLabel ?? node.textContent;
    if (isControl(node) && Math.min(box.width, box.height) < 47.5) {
      faults.push(`too small: ${name}`);
    }
    if (node.firstChild?.nodeType !== Node.TEXT_NODE) {
      continue;
    }
    // Padded names hold a tilde, and may end in an ellipsis.
    const isCut =
      node.scrollWidth > node.clientWidth + 1 ||
      (getComputedStyle(node).overflowY !== 'visible' &&
        node.scrollHeight > node.clientHeight + 4);
    if (isCut && !name.includes('~')) {
      faults.push(`cut off: ${name}`);
    }
    const control = node.closest('button')?.getBoundingClientRect();
    if (
      control &&
      (box.top < control.top - 4 || box.bottom > control.bottom + 4)
    ) {
      faults.push(`spills from its control: ${name}`);
    }
    if (
      (box.left < -1 || box.right > innerWidth + 1) &&
      !scrollsSideways(node)
    ) {
      faults.push(`off screen: ${name}`);
    }
  }
  return faults;
}

/** A browser has no system text size, so this grows each text as a phone would, up to its own limit. */
export function scaleText(scale: number) {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')];
  texts.forEach(node => (node.style.zoom = ''));
  for (const node of texts) {
    let fiber =
      node[Object.keys(node).find(key => key.startsWith('__reactFiber'))];
    const props = {};
    do {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    } while (typeof fiber.type !== 'string');
    const limit =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    node.style.zoom = String(Math.min(scale, limit ?? scale));
  }
}
