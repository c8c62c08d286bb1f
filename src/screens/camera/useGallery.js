import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { loadGallery, selectTemplates } from '../../store/faces'

/** The enrolled faces, ready for matching and kept current. Null until they are first opened. */
export function useGallery () {
  const dispatch = useDispatch()
  const templates = useSelector(selectTemplates)
  const [gallery, setGallery] = useState(null)

  useEffect(() => {
    let isCurrent = true
    dispatch(loadGallery()).then((loaded) => isCurrent && setGallery(loaded))
    return () => { isCurrent = false }
  }, [dispatch, templates])

  return gallery
}
