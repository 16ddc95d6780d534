type Inputs = readonly [key: object, ...otherInputs: unknown[]];

/**
 * Creates a cache that holds one output per `inputs[0]`, for as long as that object is reachable. The output
 * is reused while every input keeps its identity; otherwise `compute` receives it as `staleOutput`.
 */
export function createInputCache<Output>(): (
  inputs: Inputs,
  compute: (staleOutput?: Output) => Output
) => Output {
  const entries = new WeakMap<object, { inputs: Inputs; output: Output }>();
  return (inputs, compute) => {
    const entry = entries.get(inputs[0]);
    if (entry && haveSameItems(entry.inputs, inputs)) return entry.output;
    const output = compute(entry?.output);
    entries.set(inputs[0], { inputs, output });
    return output;
  };
}

function haveSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
