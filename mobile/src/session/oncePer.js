/** `create(owner)`, run on first use and then kept for as long as that owner lives. */
export function oncePer(create) {
  const instances = new WeakMap();
  return (owner) => {
    if (!instances.has(owner)) instances.set(owner, create(owner));
    return instances.get(owner);
  };
}
