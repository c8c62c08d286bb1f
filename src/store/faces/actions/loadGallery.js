import { weakMapMemoize } from '@reduxjs/toolkit'

import { buildGallery } from '../../../face'
import { openVector } from '../sealing'
import { selectTemplates } from '../selectors'

const openOnce = weakMapMemoize(openVector)

const galleryOf = weakMapMemoize(async (extra, templates) => {
  const opened = await Promise.all([...templates.values()].map(async ({ employeeId, sealedVector }) =>
    ({ employeeId, vector: await openOnce(extra, sealedVector) })))
  return buildGallery(opened.filter(({ vector }) => vector))
})

/** The templates, opened and ready for matching. It is worked out again only when selectTemplates changes. */
export const loadGallery = () => (dispatch, getState, extra) => galleryOf(extra, selectTemplates(getState()))
