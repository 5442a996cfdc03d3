import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";
import { getBox, intersectBoxes, isInBox } from "./geometry.js";
import { assertNonEmptyFile, InputError } from "./input.js";
import { convertElements } from "./osmElements.js";
import { projectPosition } from "./projection.js";

const NANODEGREES_PER_DEGREE = 1e9;

/** OSMTransform throws on malformed input; a pipeline needs the error in `callback`. */
class PbfParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

function projectHeaderBox({ left, bottom, right, top }) {
  const [west, south, east, north] = [left, bottom, right, top].map(
    (value) => value / NANODEGREES_PER_DEGREE,
  );
  return getBox([
    projectPosition([west, south]),
    projectPosition([east, north]),
  ]);
}

/** Returns the runs of consecutive `nodeIds` that `pointsById` holds. */
function resolvePaths(nodeIds, pointsById) {
  const paths = [[]];
  for (const nodeId of nodeIds) {
    const point = pointsById.get(nodeId);
    if (point) paths.at(-1).push(point);
    else if (paths.at(-1).length > 0) paths.push([]);
  }
  return paths.filter((path) => path.length >= 2);
}

/** Reads in one pass, which relies on the standard order: nodes, ways, relations. */
async function collectElements(batches, filterBox) {
  const pointsById = new Map();
  const waysById = new Map();
  const nodes = [];
  const relations = [];
  let headerBox;

  for await (const batch of batches) {
    for (const element of batch) {
      const { type, id, tags = {} } = element;
      if (element.bbox) {
        headerBox = projectHeaderBox(element.bbox);
      } else if (type === "node") {
        const point = projectPosition([element.lon, element.lat]);
        if (!isInBox(point, filterBox)) continue;
        pointsById.set(id, point);
        if (tags.name) nodes.push({ tags, point });
      } else if (type === "way") {
        const paths = resolvePaths(element.refs, pointsById);
        if (paths.length > 0) waysById.set(id, { tags, paths });
      } else if (tags.type === "multipolygon") {
        const wayIds = element.members
          .filter((member) => member.type === "way")
          .map((member) => member.ref);
        const paths = [...new Set(wayIds)].flatMap(
          (wayId) => waysById.get(wayId)?.paths ?? [],
        );
        if (paths.length > 0) relations.push({ tags, paths });
      }
    }
  }
  const extent = intersectBoxes(
    headerBox ?? getBox(pointsById.values()),
    filterBox,
  );
  return { nodes, ways: [...waysById.values()], relations, extent };
}

/** Returns the features inside `filterBox`, and the `extent` within which they are complete. */
export async function readPbf(filePath, filterBox) {
  await assertNonEmptyFile(filePath);
  const elements = await pipeline(
    createReadStream(filePath),
    new PbfParser(),
    (batches) => collectElements(batches, filterBox),
  ).catch((cause) => {
    if (cause.syscall) throw cause;
    throw new InputError(
      `${filePath} is truncated or is not an OpenStreetMap PBF file.`,
      { cause },
    );
  });
  return { features: convertElements(elements), extent: elements.extent };
}
