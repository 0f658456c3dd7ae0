import { screen } from '@testing-library/react-native';
import type { TestInstance, TestNode } from 'test-renderer';

export interface Control {
  element: TestInstance;
  role: string | undefined;
  label: string;
  isDisabled: boolean;
}

function isVisibleElement(node: TestNode): node is TestInstance {
  return (
    typeof node !== 'string' &&
    !node.props['aria-hidden'] &&
    !node.props.accessibilityElementsHidden
  );
}

function listVisibleElements(root: TestInstance): TestInstance[] {
  return [root, ...root.children.filter(isVisibleElement).flatMap(listVisibleElements)];
}

function getVisibleText(root: TestInstance): string {
  return listVisibleElements(root)
    .flatMap((element) => element.children.filter((child) => typeof child === 'string'))
    .join(' ');
}

/** Every `Pressable` passes `onClick` to its host view, with or without a role. */
function isControl({ type, props }: TestInstance): boolean {
  return type === 'TextInput' || Boolean(props.onClick ?? props.onAccessibilityAction);
}

function describeControl(element: TestInstance): Control {
  const { type, props } = element;
  return {
    element,
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel ?? getVisibleText(element),
    isDisabled: Boolean(props['aria-disabled'] ?? props.accessibilityState?.disabled),
  };
}

/**
 * Lists the controls of the open sheet, or else of the focused screen. Unlike a role query, it
 * also finds a control that lacks a role, and it skips hidden screens without traversing them.
 */
export function listControls(): Control[] {
  const elements = listVisibleElements(screen.container);
  const sheet = elements.findLast((element) => element.props.testID === 'sheet');
  return (sheet ? listVisibleElements(sheet) : elements).filter(isControl).map(describeControl);
}

/** Returns the role and label of each of `controls` that lacks either. */
export function listUnlabeledControls(controls: readonly Control[]) {
  return controls
    .filter(({ role, label }) => role === undefined || label.trim() === '')
    .map(({ role, label }) => ({ role, label }));
}
