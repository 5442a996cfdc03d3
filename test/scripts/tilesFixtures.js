import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { deflateSync } from "node:zlib";

export async function createTestDirectory(testContext) {
  const directory = await mkdtemp(path.join(tmpdir(), "beffroi-tiles-"));
  testContext.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes a string or a Buffer as is, and any other `content` as JSON. */
export async function writeInputFile(testContext, name, content) {
  const filePath = path.join(await createTestDirectory(testContext), name);
  const isRaw = typeof content === "string" || Buffer.isBuffer(content);
  await writeFile(filePath, isRaw ? content : JSON.stringify(content));
  return filePath;
}

/** Maps each path under `directory` to its content in base64, or to null for a directory. */
export async function readDirectoryTree(directory) {
  const tree = {};
  for (const entry of await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  })) {
    const entryPath = path.join(entry.parentPath, entry.name);
    tree[path.relative(directory, entryPath)] = entry.isFile()
      ? await readFile(entryPath, "base64")
      : null;
  }
  return tree;
}

export function createRectangle(minX, minY, maxX, maxY) {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
    [minX, minY],
  ];
}

export function createFeature(properties, type, coordinates) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

export function createCollection(...features) {
  return { type: "FeatureCollection", features };
}

function encodeVarint(value) {
  return value < 128
    ? [value]
    : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

const encodeZigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);
const encodeDeltas = (values) =>
  values.map((value, index) => encodeZigzag(value - (values[index - 1] ?? 0)));
const encodeInteger = (field, value) => [field * 8, ...encodeVarint(value)];
const encodeBytes = (field, bytes) => [
  field * 8 + 2,
  ...encodeVarint(bytes.length),
  ...bytes,
];
const encodePacked = (field, values) =>
  encodeBytes(field, values.flatMap(encodeVarint));

function encodeFileBlock(type, bytes) {
  const blob = encodeBytes(3, deflateSync(Buffer.from(bytes)));
  const header = [
    ...encodeBytes(1, Buffer.from(type)),
    ...encodeInteger(3, blob.length),
  ];
  return [0, 0, 0, header.length, ...header, ...blob];
}

/**
 * Encodes an .osm.pbf file. A way is {tags, positions} and its id is its index;
 * a relation is {tags, wayIds}. Field numbers are those of osmformat.proto.
 */
export function encodePbf({ ways, relations = [] }) {
  const strings = [
    "",
    ...[...ways, ...relations].flatMap(({ tags = {} }) =>
      Object.entries(tags).flat(),
    ),
  ];
  const getStringIndex = (text) => strings.indexOf(text);
  const positions = ways.flatMap((way) => way.positions);
  const encodeElement = (id, tags = {}) => [
    ...encodeInteger(1, id),
    ...encodePacked(2, Object.keys(tags).map(getStringIndex)),
    ...encodePacked(3, Object.values(tags).map(getStringIndex)),
  ];
  const encodeAxis = (axis) =>
    encodeDeltas(positions.map((position) => Math.round(position[axis] * 1e7)));

  const nodeGroup = encodeBytes(2, [
    ...encodePacked(1, encodeDeltas([...positions.keys()])),
    ...encodePacked(8, encodeAxis(1)),
    ...encodePacked(9, encodeAxis(0)),
  ]);
  const wayGroup = ways.flatMap((way, id) => {
    const nodeIds = way.positions.map((position) =>
      positions.indexOf(position),
    );
    return encodeBytes(3, [
      ...encodeElement(id, way.tags),
      ...encodePacked(8, encodeDeltas(nodeIds)),
    ]);
  });
  const relationGroup = relations.flatMap(({ tags, wayIds }, id) =>
    encodeBytes(4, [
      ...encodeElement(id, tags),
      ...encodePacked(8, Array(wayIds.length).fill(0)),
      ...encodePacked(9, encodeDeltas(wayIds)),
      ...encodePacked(10, Array(wayIds.length).fill(1)),
    ]),
  );
  const stringTable = strings.flatMap((text) =>
    encodeBytes(1, Buffer.from(text)),
  );
  const block = [
    ...encodeBytes(1, stringTable),
    ...[nodeGroup, wayGroup, relationGroup].flatMap((group) =>
      encodeBytes(2, group),
    ),
  ];
  return Buffer.from([
    ...encodeFileBlock("OSMHeader", []),
    ...encodeFileBlock("OSMData", block),
  ]);
}
