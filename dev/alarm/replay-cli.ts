import { z } from "zod";
import { readInputFile } from "./input-files";
import { recordedRideSchema, replayRide } from "./replay";

const [filePath, ...extraArguments] = process.argv.slice(2);
if (!filePath || extraArguments.length > 0) {
  console.error("Usage: npm run --silent alarm:replay -- FILE");
  process.exit(2);
}

const rides = readInputFile(filePath, JSON.parse, z.array(recordedRideSchema));
console.log(JSON.stringify(rides.map((ride) => ({ alertAtSeconds: replayRide(ride) }))));
