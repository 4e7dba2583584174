import { EventEmitter as NodeEventEmitter } from 'node:events';

/** The calls that stubs have received, as `Module.method(arguments)`. */
export const nativeCalls = [];

/** Adds every missing member to members: a method that resolves to null, or a class if its name is capitalized. */
export function createStub(name, members = {}) {
  return new Proxy(members, {
    get(target, key) {
      if (key in target || typeof key !== 'string' || /^(then|toJSON|__|\$\$)/.test(key)) return target[key];
      function recordCall(...args) {
        nativeCalls.push(`${name}.${key}(${args.map((value) => value?.id ?? value?.uri ?? value)})`);
        if (new.target) return createStub(key, new ExpoEventEmitter());
        return key === 'getConstants' ? {} : Promise.resolve(null);
      }
      return (target[key] = /^[A-Z]/.test(key) ? createStub(key, recordCall) : recordCall);
    },
  });
}

/** Has a stub under every name, except where membersByName has null. */
export function createStubRegistry(membersByName, createBase = () => ({})) {
  const getModule = (modules, name) =>
    typeof name === 'string' && membersByName[name] !== null
      ? (modules[name] ??= createStub(name, Object.assign(createBase(), membersByName[name])))
      : undefined;
  return new Proxy({}, { get: getModule });
}

export class ExpoEventEmitter {
  events = new NodeEventEmitter();
  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }
}

const VIEW_SIZE = { width: 360, height: 600 };

/** Keeps the tree that React commits, and gives every view the same size. */
export function createFabricStub() {
  let rootNodes = [];
  let dispatchEvent;
  const cloneNode = (node, children, props) => ({ ...node, children, props: { ...node.props, ...props } });
  const flattenNodes = (nodes) => nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
  const measureView = (...args) => args.at(-1)(0, 0, VIEW_SIZE.width, VIEW_SIZE.height, 0, 0);
  const manager = createStub('Fabric', {
    createNode(tag, name, rootTag, props, fiber) {
      const layout = { x: 0, y: 0, ...VIEW_SIZE };
      if (props?.onLayout) setImmediate(() => dispatchEvent(fiber, 'topLayout', { layout }));
      return { name, props: props ?? {}, children: [], fiber };
    },
    cloneNodeWithNewChildren: (node) => cloneNode(node, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (nodes, child) => nodes.push(child),
    completeRoot: (rootTag, nodes) => (rootNodes = nodes),
    registerEventHandler: (handler) => (dispatchEvent = handler),
  });
  const dom = { linkRootNode: () => ({}), measure: measureView, measureLayout: measureView };
  return { manager, dom, listNodes: () => flattenNodes(rootNodes) };
}
