import { getDistance, interpolatePoint } from "./geometry.js";

export function isClosed(path) {
  return getDistance(path[0], path.at(-1)) === 0;
}

export function scalePath(path, scale) {
  return path.map(([x, y]) => [x * scale, y * scale]);
}

/** Concatenates the paths that share an endpoint, whatever their order and direction. */
export function joinPaths(paths) {
  const pathsByEndpoint = new Map();
  for (const path of paths) {
    for (const key of [String(path[0]), String(path.at(-1))]) {
      pathsByEndpoint.set(key, [...(pathsByEndpoint.get(key) ?? []), path]);
    }
  }
  const remaining = new Set(paths);

  function extendPath(initialPath) {
    let path = initialPath;
    while (!isClosed(path)) {
      const key = String(path.at(-1));
      const next = pathsByEndpoint
        .get(key)
        .find((other) => remaining.has(other));
      if (!next) break;
      remaining.delete(next);
      const oriented = String(next[0]) === key ? next : next.toReversed();
      path = path.concat(oriented.slice(1));
    }
    return path;
  }

  const joinedPaths = [];
  for (const path of remaining) {
    remaining.delete(path);
    joinedPaths.push(extendPath(extendPath(path).toReversed()).toReversed());
  }
  return joinedPaths;
}

/** Returns the `length` of `path` and `getPoint(distance)`, measured from its start. */
export function measurePath(path) {
  const distances = [0];
  for (let index = 1; index < path.length; index++) {
    distances.push(
      distances.at(-1) + getDistance(path[index - 1], path[index]),
    );
  }

  function getPoint(distance) {
    const index = distances.findIndex((value) => value > distance);
    if (index === 0) return path[0];
    if (index === -1) return path.at(-1);
    const start = distances[index - 1];
    const ratio = (distance - start) / (distances[index] - start);
    return interpolatePoint(path[index - 1], path[index], ratio);
  }

  return { length: distances.at(-1), getPoint };
}
