/** `create(owner)`, run on first use and then kept for as long as that owner lives: for a workspace, until its wipe. */
export function oncePer(create) {
  const instances = new WeakMap();
  return (owner) => {
    if (instances.has(owner)) return instances.get(owner);
    const instance = create(owner);
    instances.set(owner, instance);
    owner.onWipe?.(() => instances.delete(owner));
    return instance;
  };
}
