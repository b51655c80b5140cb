export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const [DEFAULT_PRIORITY, DISCRETE_PRIORITY] = [0, 1];

const flatten = node => [node, ...node.children.flatMap(flatten)];

/** Stands in for React Native's renderer: it keeps the tree of native views, and sends them events. */
export function createFabric() {
  let roots = [];
  let dispatch;
  const laidOut = new Set();

  const views = () => roots.flatMap(flatten);
  const send = (view, type, event = {}) =>
    dispatch(view.handle, type, { target: view.tag, ...event });

  /** Nothing is measured: a view that asks is told that it fills the window. */
  function layOut() {
    for (const view of views()) {
      if (view.props.onLayout && !laidOut.has(view.tag)) {
        laidOut.add(view.tag);
        send(view, 'topLayout', { layout: { x: 0, y: 0, ...WINDOW } });
      }
    }
  }

  const clone = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children,
  });

  const uiManager = {
    createNode: (tag, type, _root, props, handle) => ({
      tag,
      type,
      props: props ?? {},
      handle,
      children: [],
    }),
    cloneNodeWithNewChildren: node => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, set) {
      roots = set;
      setImmediate(layOut);
    },
    registerEventHandler: handler => (dispatch = handler),
    unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
    unstable_getCurrentEventPriority: () => DEFAULT_PRIORITY,
    dispatchCommand() {},
    measure() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
  };

  /** The topmost view with this name, or a name whose first sentence it is. */
  const named = name =>
    views().findLast(
      ({ props }) => props.accessibilityLabel?.split(/[.,]/)[0] === name,
    );

  return {
    uiManager,
    named,
    withId: id =>
      views()
        .filter(({ props }) => props.testID === id)
        .flatMap(flatten),
    texts: () => views().flatMap(({ props }) => props.text ?? []),
    /** As a screen reader's double tap. */
    activate: view => send(view, 'topClick'),
  };
}
