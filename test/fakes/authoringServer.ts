// Stateful fake routes for one course and its uploads, which follow the contract's rules.
import type {
  AuthoredCourse,
  CourseDraft,
  RevisionLesson,
  Upload,
  UploadRequest,
  Video,
} from '../../api/generated';
import { extractContent, listLessons, listVideoIds } from '../../utils/courseContent';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { failWith, fakeApi } from './api';

export const CHUNK_SIZE_BYTES = 4;

interface ReceivedUpload {
  video: Video;
  sizeBytes: number;
  chunks: Map<number, Buffer>;
}

export class FakeAuthoringServer {
  readonly uploads = new Map<string, ReceivedUpload>();
  /** A video stays its owner's after a draft stops naming it. */
  private readonly initialLessons: RevisionLesson[];

  constructor(public course: AuthoredCourse) {
    this.initialLessons = listLessons(course.revision);
    fakeApi.on('GET /instructor/courses/:id', () => this.course);
    fakeApi.on<CourseDraft>('PUT /instructor/courses/:id/draft', ({ body }) => this.saveDraft(body));
    fakeApi.on<UploadRequest>('POST /uploads', ({ body }) => this.createUpload(body));
    fakeApi.on<ArrayBuffer>('PUT /uploads/:id/chunks/:index', ({ params, body }) =>
      this.saveChunk(params, body),
    );
    fakeApi.on('POST /uploads/:id/completion', ({ params }) => this.completeUpload(params.id));
    fakeApi.on('DELETE /uploads/:id', undefined);
  }

  listLessonTitles(): string[] {
    return listLessons(this.course.revision).map((lesson) => lesson.title);
  }

  /** Joins the chunks of each upload, in the order in which the uploads started. */
  listUploadedTexts(): string[] {
    return [...this.uploads.values()].map(({ chunks }) =>
      [...chunks]
        .sort(([first], [second]) => first - second)
        .map(([, chunk]) => chunk)
        .join(''),
    );
  }

  saveDraft({ baseVersion, ...content }: CourseDraft): object {
    const { course } = this;
    if (course.revisionStatus === 'in_review') return failWith(409, 'revision_in_review');
    if (isDeepEqual(content, extractContent(course.revision))) return course;
    if (baseVersion !== course.version) return failWith(409, 'stale_draft');
    if (!listVideoIds(content).every((videoId) => this.findVideo(videoId)))
      return failWith(422, 'invalid_input');

    const modules = content.modules.map((module) => ({
      ...module,
      lessons: module.lessons.map(({ videoId, ...lesson }) => ({
        ...lesson,
        video: this.findVideo(videoId),
      })),
    }));
    this.course = {
      ...course,
      revisionStatus: 'draft',
      version: course.version + 1,
      revision: { details: content.details, modules },
    };
    return this.course;
  }

  saveChunk({ id = '', index }: Record<string, string>, chunk: ArrayBuffer): void {
    this.uploads.get(id)?.chunks.set(Number(index), Buffer.from(chunk));
  }

  private findVideo(id = ''): Video | undefined {
    const lessons = [...listLessons(this.course.revision), ...this.initialLessons];
    return this.uploads.get(id)?.video ?? lessons.find((lesson) => lesson.video?.id === id)?.video;
  }

  private createUpload({ id, sizeBytes }: UploadRequest): Upload {
    const upload: ReceivedUpload = this.uploads.get(id) ?? {
      video: { id, mediaState: 'uploading' },
      sizeBytes,
      chunks: new Map(),
    };
    this.uploads.set(id, upload);
    const chunkCount = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
    const missingChunkIndexes = [...Array(chunkCount).keys()].filter((index) => !upload.chunks.has(index));
    return {
      video: upload.video,
      sizeBytes,
      chunkSizeBytes: CHUNK_SIZE_BYTES,
      chunkCount,
      missingChunkIndexes,
    };
  }

  private completeUpload(id = ''): Video | undefined {
    const video = this.findVideo(id);
    if (video) video.mediaState = 'processing';
    return video;
  }
}
