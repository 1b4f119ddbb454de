/** Generates both native projects in a temporary copy, with no network, and checks the result. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './checkPrebuild/checkAndroidProject';
import { checkIosProject } from './checkPrebuild/checkIosProject';
import { generateProject } from './checkPrebuild/generateProject';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-prebuild-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));

const project = generateProject(projectDirectory);
checkAndroidProject(project);
checkIosProject(project);
