// Schemas of the two JSON files that `npm run tiles` writes.
import { array, number, object, string, tuple } from "yup";
import { latitudeSchema, longitudeSchema, textSchema } from "./valueSchemas.js";

const zoomSchema = number().required().integer().min(0).max(22);
const positionSchema = tuple([longitudeSchema, latitudeSchema]).required();
const ringSchema = array(positionSchema).required().min(4);
const polygonSchema = array(ringSchema).required().min(1);

export const tileManifestSchema = object({
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  bounds: object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  }).required(),
  credit: textSchema,
});

export const boundarySchema = object({
  type: string().required().oneOf(["MultiPolygon"]),
  coordinates: array(polygonSchema).required().min(1),
});
